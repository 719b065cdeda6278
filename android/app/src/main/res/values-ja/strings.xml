<resources>
    <string name="app_name">ふせん日記</string>
</resources>
