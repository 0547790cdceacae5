<resources>
    <string name="app_name">Preflight</string>
</resources>
