<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportHeight="108"
    android:viewportWidth="108">
    <path
        android:pathData="M32,40 C53,40 55,68 76,68"
        android:strokeColor="#D9ECE5"
        android:strokeLineCap="round"
        android:strokeWidth="5" />
    <path android:fillColor="#E2AC66" android:pathData="M48.5,54 a5.5,5.5 0 1,0 11,0 a5.5,5.5 0 1,0 -11,0" />
</vector>
