<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-14" android:translateX="-7">
        <path android:fillColor="#F5C542" android:pathData="M45,36h18a4,4 0 0 1 4,4v28a4,4 0 0 1 -4,4h-18a4,4 0 0 1 -4,-4v-28a4,4 0 0 1 4,-4z" />
    </group>
    <group android:pivotX="54" android:pivotY="54" android:rotation="10" android:translateX="7">
        <path android:fillColor="#2196F3" android:strokeColor="#0D0D1A" android:strokeWidth="1.5" android:pathData="M45,36h18a4,4 0 0 1 4,4v28a4,4 0 0 1 -4,4h-18a4,4 0 0 1 -4,-4v-28a4,4 0 0 1 4,-4z" />
        <path android:strokeColor="#FFFFFF" android:strokeWidth="2.2" android:strokeLineCap="round" android:strokeLineJoin="round" android:pathData="M47,50h14M57.5,46.5l3.5,3.5l-3.5,3.5M61,58h-14M50.5,54.5l-3.5,3.5l3.5,3.5" />
    </group>
</vector>
