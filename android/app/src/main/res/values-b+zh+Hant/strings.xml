<resources>
    <string name="app_name">便利貼日記</string>
</resources>
