<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Prevents a dependency from adding network access through the manifest merger. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
