<resources>
    <color name="page_background">#000000</color>
    <color name="accent_text">#FFCC00</color>
</resources>
