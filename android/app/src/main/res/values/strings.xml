<resources>
    <string name="app_name">Sticky Note Diary</string>
</resources>
