<resources>
    <string name="app_name">Flipstack</string>
</resources>
