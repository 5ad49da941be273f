<resources>
  <string name="app_name">Blush Hour</string>
</resources>