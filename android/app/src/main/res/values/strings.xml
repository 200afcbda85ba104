<resources>
    <string name="app_name">Tuppence</string>
</resources>
