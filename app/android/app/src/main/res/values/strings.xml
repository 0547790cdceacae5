<resources>
    <string name="app_name">Preflight</string>
    <string name="widget_name">Home airport</string>
    <string name="widget_description">The last METAR that the app loaded for your home airport.</string>
    <string name="widget_empty">Open the app to load</string>
    <string name="widget_stale">STALE</string>
    <string name="widget_age">%s old</string>
</resources>
