<!-- Before Android 12. Later versions draw the launcher icon on windowSplashScreenBackground. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
  <item android:drawable="@color/background" />
  <item android:drawable="@mipmap/ic_launcher" android:gravity="center" android:width="112dp" android:height="112dp" />
</layer-list>
