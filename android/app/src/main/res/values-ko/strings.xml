<resources>
    <string name="app_name">밥셈</string>
</resources>
