<resources>
    <string name="app_name">DuocMua</string>
</resources>
