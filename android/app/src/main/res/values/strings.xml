<resources>
    <string name="app_name">Sweepcade</string>
</resources>
