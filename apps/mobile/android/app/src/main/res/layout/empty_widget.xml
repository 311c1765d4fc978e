<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:padding="14dp"
    android:orientation="vertical"
    android:gravity="center">
    <TextView
        style="@style/WidgetText"
        android:gravity="center"
        android:maxLines="3"
        android:text="@string/widget_empty"
        android:textColor="@color/text" />
    <TextView android:id="@+id/updated" style="@style/WidgetText" />
</LinearLayout>
