<shape xmlns:android="http://schemas.android.com/apk/res/android">
  <solid android:color="@color/entry_widget_background" />
  <corners android:radius="@dimen/entry_widget_radius" />
</shape>
