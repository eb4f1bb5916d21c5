<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Omitting the permission is insufficient: ML Kit and Notifee merge it back. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />

    <application>
        <!-- Without a transport backend, ML Kit's usage metrics are discarded instead of stored. -->
        <service
            android:name="com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"
            tools:ignore="MissingClass"
            tools:node="remove" />
    </application>
</manifest>
