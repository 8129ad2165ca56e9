<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/hero" />
    <item>
        <bitmap android:gravity="center" android:src="@drawable/launch_image" />
    </item>
</layer-list>
