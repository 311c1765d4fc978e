<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportHeight="56"
    android:viewportWidth="56">
    <group android:translateX="-26" android:translateY="-26">
        <path
            android:pathData="M32,40 C53,40 55,68 76,68"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
        <path android:fillColor="#FFFFFF" android:pathData="M48.5,54 a5.5,5.5 0 1,0 11,0 a5.5,5.5 0 1,0 -11,0" />
    </group>
</vector>
