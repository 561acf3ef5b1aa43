<resources>
    <color name="brand_yellow">#FFCC00</color>
    <color name="page_background">#FFFFFF</color>
    <color name="accent_text">#806600</color>
</resources>
