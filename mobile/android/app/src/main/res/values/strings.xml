<resources>
    <string name="app_name">Cutshot</string>
</resources>
