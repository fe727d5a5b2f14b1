<resources>
  <dimen name="entry_widget_radius">@android:dimen/system_app_widget_background_radius</dimen>
  <dimen name="entry_widget_button_radius">@android:dimen/system_app_widget_inner_radius</dimen>
</resources>
