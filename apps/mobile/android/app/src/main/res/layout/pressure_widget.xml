<LinearLayout
    xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:padding="14dp"
    android:orientation="vertical">
    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:baselineAligned="false"
        android:orientation="horizontal">
        <LinearLayout
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:orientation="vertical">
            <TextView
                android:id="@+id/location"
                style="@style/WidgetText"
                android:maxWidth="130dp" />
            <FrameLayout android:layout_width="wrap_content" android:layout_height="wrap_content">
                <TextView
                    android:id="@+id/value"
                    style="@style/WidgetValue"
                    android:textColor="@color/text" />
                <TextView android:id="@+id/stale_value" style="@style/WidgetValue" />
            </FrameLayout>
            <TextView android:id="@+id/trend" style="@style/WidgetText" />
        </LinearLayout>
        <LinearLayout
            android:id="@+id/graph"
            android:layout_width="0dp"
            android:layout_height="match_parent"
            android:layout_weight="1"
            android:layout_marginStart="10dp"
            android:baselineAligned="false"
            android:orientation="horizontal">
            <LinearLayout
                android:layout_width="0dp"
                android:layout_height="match_parent"
                android:layout_weight="1"
                android:orientation="vertical">
                <FrameLayout
                    android:layout_width="match_parent"
                    android:layout_height="0dp"
                    android:layout_weight="1">
                    <ImageView
                        android:id="@+id/graph_drops"
                        android:layout_width="match_parent"
                        android:layout_height="match_parent"
                        android:importantForAccessibility="no"
                        android:scaleType="fitXY"
                        android:tint="@color/caution" />
                    <ImageView
                        android:id="@+id/graph_line"
                        android:layout_width="match_parent"
                        android:layout_height="match_parent"
                        android:importantForAccessibility="no"
                        android:scaleType="fitXY"
                        android:tint="@color/accent" />
                </FrameLayout>
                <LinearLayout
                    android:layout_width="match_parent"
                    android:layout_height="wrap_content"
                    android:orientation="horizontal">
                    <TextView android:id="@+id/start_time" style="@style/WidgetTimeLabel" />
                    <TextView
                        android:id="@+id/middle_time"
                        style="@style/WidgetTimeLabel"
                        android:gravity="center" />
                    <TextView
                        android:id="@+id/end_time"
                        style="@style/WidgetTimeLabel"
                        android:gravity="end" />
                </LinearLayout>
            </LinearLayout>
            <FrameLayout
                android:layout_width="wrap_content"
                android:layout_height="match_parent"
                android:paddingBottom="14dp"
                android:paddingStart="4dp">
                <TextView android:id="@+id/maximum" style="@style/WidgetAxisLabel" />
                <TextView
                    android:id="@+id/minimum"
                    style="@style/WidgetAxisLabel"
                    android:layout_gravity="bottom" />
            </FrameLayout>
        </LinearLayout>
    </LinearLayout>
    <TextView
        android:id="@+id/outlook"
        style="@style/WidgetText"
        android:layout_marginTop="4dp"
        android:textColor="@color/text" />
</LinearLayout>
