<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/window_background</item>
        <item name="colorAccent">@color/primary</item>
    </style>

    <!-- Android 11 shows windowBackground at launch; later versions show the launcher icon on a color. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowSplashScreenBackground">@color/window_background</item>
    </style>
</resources>
