<resources>
    <string name="app_name">Nightdome</string>
</resources>
