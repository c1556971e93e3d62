buildscript {
  repositories {
    mavenCentral()
  }
  dependencies {
    classpath "org.jetbrains.kotlin:compose-compiler-gradle-plugin:${rootProject.ext.kotlinVersion}"
    classpath "org.jetbrains.kotlin:kotlin-serialization:${rootProject.ext.kotlinVersion}"
  }
}

apply plugin: 'com.android.application'
apply plugin: 'org.jetbrains.kotlin.android'
apply plugin: 'org.jetbrains.kotlin.plugin.compose'
apply plugin: 'org.jetbrains.kotlin.plugin.serialization'

// The Data Layer joins only apps that have the same id and the same signing key.
def phone = evaluationDependsOn(':app').android

android {
  namespace 'app.samebar.wear'
  compileSdk rootProject.ext.compileSdkVersion

  defaultConfig {
    applicationId phone.defaultConfig.applicationId
    minSdkVersion 30
    targetSdkVersion rootProject.ext.targetSdkVersion
    // Google Play wants a code that no phone build has.
    versionCode 1000000 + phone.defaultConfig.versionCode
    versionName phone.defaultConfig.versionName
  }
  buildTypes {
    debug.signingConfig = phone.buildTypes.debug.signingConfig
    release.signingConfig = phone.buildTypes.release.signingConfig
  }
  buildFeatures {
    compose true
  }
  // The icons, which config/with-wear-app.js puts there.
  sourceSets.main.res.srcDir rootProject.file('wear-res')
}

dependencies {
  implementation 'androidx.activity:activity-compose:1.9.0'
  // Play services brings a fragment library too old for permission results.
  implementation 'androidx.fragment:fragment-ktx:1.6.2'
  implementation 'androidx.health:health-services-client:1.1.0-rc02'
  implementation 'androidx.lifecycle:lifecycle-runtime-ktx:2.7.0'
  implementation 'androidx.lifecycle:lifecycle-service:2.7.0'
  implementation 'androidx.wear.compose:compose-foundation:1.4.1'
  implementation 'androidx.wear.compose:compose-material:1.4.1'
  implementation 'androidx.wear:wear-ongoing:1.0.0'
  implementation 'androidx.wear:wear-phone-interactions:1.1.0'
  implementation 'com.google.android.gms:play-services-wearable:19.0.0'
  implementation 'com.google.guava:guava:33.1.0-android'
  implementation 'org.jetbrains.kotlinx:kotlinx-coroutines-android:1.10.2'
  implementation 'org.jetbrains.kotlinx:kotlinx-serialization-json:1.8.1'
}
