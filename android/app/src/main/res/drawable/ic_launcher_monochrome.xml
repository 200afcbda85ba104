<!-- The mark for themed icons, which the launcher tints. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="27"
        android:translateY="36">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M0,12a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z M12,12a12,12 0 1 0 24,0a12,12 0 1 0 -24,0z" />
    </group>
</vector>
