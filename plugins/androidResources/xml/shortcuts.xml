<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <!-- Google Assistant matches a feature name to a shortcut below, and opens Home when none matches. -->
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
    <intent android:action="android.intent.action.VIEW">
      <url-template android:value="lendkeep://home" />
    </intent>
  </capability>

  <shortcut
    android:shortcutId="add"
    android:icon="@drawable/shortcut_add"
    android:shortcutShortLabel="@string/shortcut_add">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="lendkeep://add"
      android:targetClass="app.lendkeep.MainActivity"
      android:targetPackage="app.lendkeep" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_add_names" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="overdue"
    android:icon="@drawable/shortcut_overdue"
    android:shortcutShortLabel="@string/shortcut_overdue">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="lendkeep://overdue"
      android:targetClass="app.lendkeep.MainActivity"
      android:targetPackage="app.lendkeep" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_overdue_names" />
    </capability-binding>
  </shortcut>

  <shortcut
    android:shortcutId="balance"
    android:icon="@drawable/shortcut_balance"
    android:shortcutShortLabel="@string/shortcut_balance">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="lendkeep://balance"
      android:targetClass="app.lendkeep.MainActivity"
      android:targetPackage="app.lendkeep" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/shortcut_balance_names" />
    </capability-binding>
  </shortcut>
</shortcuts>
