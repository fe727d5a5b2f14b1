<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#33808080">
  <item>
    <shape>
      <solid android:color="@color/entry_widget_button" />
      <corners android:radius="@dimen/entry_widget_button_radius" />
    </shape>
  </item>
</ripple>
