<resources>
    <string name="app_name">쪽지 일기</string>
</resources>
