<resources>
    <string name="app_name">Versine</string>
</resources>
