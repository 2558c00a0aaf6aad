<resources>
    <string name="app_name">Putlog</string>
</resources>
