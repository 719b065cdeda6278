<resources xmlns:tools="http://schemas.android.com/tools">
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/accent</item>
        <!-- Also the launch screen. -->
        <item name="android:windowBackground">@color/page</item>
        <item name="android:statusBarColor">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/page_is_light</item>
        <!-- Some phones would darken the papers. -->
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- React Native measures lines by advances. Broken by ink bounds, a note could lose its last line. -->
        <item name="android:useBoundsForWidth" tools:targetApi="35">false</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
