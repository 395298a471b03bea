kind: disease
text:
  en:
    name: Shot hole
    signs: Purple-rimmed spots on stone-fruit leaves drop out, leaving them riddled as if by pellets.
    remedy: Prune out twigs with dead, gummy buds and gather fallen leaves. Aim sprinklers away from the canopy.
  es:
    name: Cribado
    signs: Las manchas de borde morado en hojas de frutales de hueso se desprenden y las dejan como perdigonadas.
    remedy: Poda las ramillas con yemas muertas y gomosas y recoge las hojas caídas. Desvía los aspersores de la copa.
  fr:
    name: Criblure
    signs: Sur les fruitiers à noyau, des taches bordées de pourpre se détachent et laissent les feuilles comme criblées de plombs.
    remedy: Supprimez les rameaux aux bourgeons morts et gommeux et ramassez les feuilles. Détournez les arroseurs de la ramure.
  de:
    name: Schrotschusskrankheit
    signs: Rot umrandete Flecken fallen aus Steinobstblättern heraus, die dann wie durchschossen aussehen.
    remedy: Zweige mit toten, gummiverklebten Knospen ausschneiden und Falllaub sammeln. Regner nicht auf die Krone richten.
  pt:
    name: Furo-de-bala
    signs: Manchas de borda roxa nas folhas das frutíferas de caroço se soltam, deixando-as como crivadas de chumbo.
    remedy: Pode os ramos com gemas mortas e gomosas e junte as folhas caídas. Desvie os aspersores da copa.
  it:
    name: Corineo (impallinatura)
    signs: Sulle foglie delle drupacee macchie orlate di viola si staccano, lasciandole come impallinate.
    remedy: Pota i rametti con gemme morte e gommose e raccogli le foglie cadute. Non dirigere gli irrigatori sulla chioma.
  tr:
    name: Yaprak delen (çil)
    signs: Sert çekirdeklilerin yaprağındaki mor kenarlı lekeler düşer, yaprak saçma yemiş gibi delinir.
    remedy: Gözleri ölmüş, zamklı dalları budayın ve dökülen yaprakları toplayın. Yağmurlama suyunu taca değdirmeyin.
  ar:
    name: تثقب الأوراق
    signs: تسقط من أوراق اللوزيات بقع أرجوانية الحافة فتبدو كأنها أصيبت بالخردق.
    remedy: قلّم الأغصان ذات البراعم الميتة المصمّغة واجمع الورق الساقط. وجّه الرشاشات بعيدًا عن التاج.
