<resources>
    <string name="app_name">Labelight</string>
</resources>
