<resources>
    <string name="app_name">Apobell</string>
</resources>
