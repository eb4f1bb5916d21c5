<resources>
    <string name="app_name">Bapsem</string>
</resources>
