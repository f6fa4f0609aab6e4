<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="48" android:translateY="48">
        <path android:fillColor="@color/primary" android:pathData="M22,6 a20,20 0 1,0 20,20 H22 z" />
        <path android:fillColor="@color/accent" android:pathData="M26,2 a20,20 0 0,1 20,20 H26 z" />
    </group>
</vector>
