<!-- src/device/notifications.js refers to this drawable by name. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.625"
        android:scaleY="0.625"
        android:translateX="0.75"
        android:translateY="4.5">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M0,12a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z M12,12a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z" />
    </group>
</vector>
