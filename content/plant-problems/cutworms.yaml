kind: pest
text:
  en:
    name: Cutworms
    signs: Young plants lie severed at ground level in the morning, and a fat grey caterpillar is curled in the soil nearby.
    remedy: Dig around each felled plant for the culprit and push card collars around the others. Clear weeds a few weeks before planting.
  es:
    name: Gusanos cortadores
    signs: Las plantas jóvenes amanecen cortadas a ras de suelo, y cerca hay una oruga gris enroscada bajo tierra.
    remedy: Escarba junto a cada planta caída para dar con ella y pon collares de cartón a las demás. Elimina la maleza semanas antes de plantar.
  fr:
    name: Vers gris
    signs: Au matin, les jeunes plants gisent sectionnés au collet, une grosse chenille grise enroulée dans la terre à côté.
    remedy: Grattez au pied de chaque plant coupé pour trouver le coupable et entourez les autres d'un manchon de carton. Désherbez quelques semaines avant de planter.
  de:
    name: Erdraupen
    signs: Jungpflanzen liegen morgens am Boden abgebissen da, daneben steckt eine dicke graue Raupe eingerollt in der Erde.
    remedy: Um jede abgebissene Pflanze nach der Raupe graben und die übrigen mit Pappmanschetten schützen. Unkraut einige Wochen vor dem Pflanzen räumen.
  pt:
    name: Lagarta-rosca
    signs: As mudas amanhecem cortadas rente ao chão, e perto há uma lagarta gorda e cinzenta enrolada na terra.
    remedy: Cave junto a cada planta caída para achá-la e ponha colares de papelão nas outras. Limpe o mato semanas antes de plantar.
  it:
    name: Nottue terricole
    signs: Al mattino le piantine giacciono recise al colletto, con un grosso bruco grigio arrotolato nella terra vicina.
    remedy: Scavare attorno a ogni pianta caduta per trovarlo e proteggere le altre con collari di cartone. Togliere le erbacce qualche settimana prima del trapianto.
  tr:
    name: Bozkurt
    signs: Fideler sabah kök boğazından kesilmiş bulunur; yakında toprağın içinde kıvrılmış tombul, gri bir tırtıl vardır.
    remedy: Devrilen her fidenin dibini eşip tırtılı bulun, ötekilere karton yaka geçirin. Dikimden birkaç hafta önce otları temizleyin.
  ar:
    name: الدودة القارضة
    signs: تُرى الشتلات صباحًا مقطوعة عند سطح الأرض، وبقربها في التراب يرقة رمادية سمينة ملتفة.
    remedy: انبش حول كل نبتة ساقطة لتجد الدودة، وأحط الباقي بأطواق من الكرتون. أزل الحشائش قبل الشتل بأسابيع.
