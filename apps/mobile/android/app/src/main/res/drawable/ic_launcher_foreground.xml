<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="0.7" android:scaleY="0.7">
        <path android:fillColor="#14376B" android:pathData="M14 62a34 34 0 0 1 68 0z" />
        <path android:fillColor="#74B9FF" android:pathData="M12 62a36 36 0 0 1 72 0h-4a32 32 0 0 0-64 0z" />
        <path android:fillColor="#EEF3FA" android:pathData="M14 66h68a2 2 0 0 1 0 4H14a2 2 0 0 1 0-4z" />
        <path android:fillColor="#FFC98A" android:pathData="M54 36L33.8 55.2a2.8 2.8 0 1 1-3.6-4.4z" />
        <path android:fillColor="#FFFFFF" android:pathData="M61 43q1 6 7 7q-6 1-7 7q-1-6-7-7q6-1 7-7z" />
    </group>
</vector>
