<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_add">Quick Add</string>
  <string name="shortcut_overdue">Overdue</string>
  <string name="shortcut_balance">Balances</string>

  <string-array name="shortcut_add_names">
    <item>Quick Add</item>
    <item>new entry</item>
  </string-array>
  <string-array name="shortcut_overdue_names">
    <item>overdue</item>
    <item>overdue entries</item>
  </string-array>
  <string-array name="shortcut_balance_names">
    <item>balances</item>
    <item>people</item>
  </string-array>
</resources>
