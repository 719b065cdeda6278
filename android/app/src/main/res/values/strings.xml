<resources>
    <string name="app_name">StickyNoteDiary</string>
</resources>
