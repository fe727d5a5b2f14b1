<resources>
  <dimen name="entry_widget_radius">16dp</dimen>
  <dimen name="entry_widget_button_radius">12dp</dimen>

  <style name="EntryWidgetButton">
    <item name="android:layout_width">0dp</item>
    <item name="android:layout_height">match_parent</item>
    <item name="android:layout_weight">1</item>
    <item name="android:layout_margin">2dp</item>
    <item name="android:background">@drawable/entry_widget_button</item>
    <item name="android:gravity">center</item>
    <item name="android:orientation">vertical</item>
  </style>
  <style name="EntryWidgetButton.Primary">
    <item name="android:background">@drawable/entry_widget_button_primary</item>
  </style>

  <style name="EntryWidgetIcon">
    <item name="android:layout_width">28dp</item>
    <item name="android:layout_height">28dp</item>
    <item name="android:importantForAccessibility">no</item>
    <item name="android:tint">@color/entry_widget_icon</item>
  </style>
  <style name="EntryWidgetIcon.Primary">
    <item name="android:tint">@android:color/white</item>
  </style>

  <!-- A fixed line count keeps the icons level when only some labels wrap. -->
  <style name="EntryWidgetLabel">
    <item name="android:layout_width">match_parent</item>
    <item name="android:layout_height">wrap_content</item>
    <item name="android:layout_marginTop">4dp</item>
    <item name="android:ellipsize">end</item>
    <item name="android:fontFamily">sans-serif-medium</item>
    <item name="android:gravity">center</item>
    <item name="android:importantForAccessibility">no</item>
    <item name="android:lines">2</item>
    <item name="android:textColor">@color/entry_widget_label</item>
    <item name="android:textSize">11sp</item>
  </style>
  <style name="EntryWidgetLabel.Primary">
    <item name="android:textColor">@android:color/white</item>
  </style>
</resources>
