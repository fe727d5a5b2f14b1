<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#52FFFFFF">
  <item>
    <shape>
      <solid android:color="@color/entry_widget_primary" />
      <corners android:radius="@dimen/entry_widget_button_radius" />
    </shape>
  </item>
</ripple>
