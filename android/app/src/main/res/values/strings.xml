<resources>
    <string name="app_name">Windrow</string>
</resources>
