<resources>
    <string name="app_name">สลึง</string>
</resources>
