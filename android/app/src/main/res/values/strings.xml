<resources>
    <string name="app_name">Được Mùa</string>
</resources>
