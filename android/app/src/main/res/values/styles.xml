<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/background</item>
        <item name="colorAccent">@color/foreground</item>
    </style>

    <!-- Android 12 and later show the launcher icon instead of launch_screen. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:colorBackground">@color/background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
