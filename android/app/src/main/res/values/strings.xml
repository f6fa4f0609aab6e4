<resources>
    <string name="app_name">Salueng</string>
</resources>
