<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <item name="colorAccent">@color/yellow</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/body</item>
        <item name="android:statusBarColor">@color/body</item>
        <item name="android:navigationBarColor">@color/body</item>
        <item name="android:enforceNavigationBarContrast" tools:targetApi="29">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <!-- Android 12 and later draw their own launch screen from these two. -->
        <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/body</item>
        <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/cassette</item>
    </style>
</resources>
