<resources>
    <string name="app_name">Checkwright</string>
</resources>
