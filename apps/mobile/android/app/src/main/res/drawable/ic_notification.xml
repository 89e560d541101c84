<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="96" android:viewportHeight="96">
    <group android:pivotX="48" android:pivotY="48" android:scaleX="1.2" android:scaleY="1.2">
        <path android:fillColor="#74B9FF" android:pathData="M12 62a36 36 0 0 1 72 0h-4a32 32 0 0 0-64 0z" />
        <path android:fillColor="#EEF3FA" android:pathData="M14 66h68a2 2 0 0 1 0 4H14a2 2 0 0 1 0-4z" />
        <path android:fillColor="#FFC98A" android:pathData="M39 37a10 10 0 1 0 10.6 12.8A8.6 8.6 0 0 1 39 37z" />
        <path android:fillColor="#FFFFFF" android:pathData="M57 36q.9 5.1 6 6q-5.1.9-6 6q-.9-5.1-6-6q5.1-.9 6-6z" />
        <path android:fillColor="#FFFFFF" android:pathData="M66 50q.5 3 3.5 3.5q-3 .5-3.5 3.5q-.5-3-3.5-3.5q3-.5 3.5-3.5z" />
    </group>
</vector>
