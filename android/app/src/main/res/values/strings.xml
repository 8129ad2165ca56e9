<resources>
    <string name="app_name">Trocarta</string>
</resources>
