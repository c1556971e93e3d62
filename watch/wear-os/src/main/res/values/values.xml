<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@array/android_wear_capabilities">
  <color name="night">#0A0A0F</color>

  <!-- How the phone knows that this app is installed. -->
  <string-array name="android_wear_capabilities" translatable="false">
    <item>samebar_watch</item>
  </string-array>
</resources>
