<resources>
    <string name="app_name">Aircheck</string>
</resources>
