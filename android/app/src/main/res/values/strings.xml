<resources>
    <string name="app_name">Lotlane</string>
</resources>
