text:
  en:
    name: Milk fever
    signs: Around calving the cow staggers, has cold ears and lies with her head turned to her flank.
    vet: Any wobbling or down cow needs calcium from a vet straight away; prop her on her breastbone and do not drench her.
  es:
    name: Fiebre de la leche
    signs: Cerca del parto la vaca se tambalea, tiene las orejas frías y se echa con la cabeza hacia el flanco.
    vet: Si vacila o no se levanta necesita calcio del veterinario ya; apóyala sobre el pecho y no le des nada por la boca.
  fr:
    name: Fièvre de lait
    signs: Autour du vêlage, la vache titube, a les oreilles froides et se couche la tête contre le flanc.
    vet: Chancelante ou à terre, il lui faut sans délai du calcium du vétérinaire ; calez-la sur le sternum sans rien lui faire avaler.
  de:
    name: Milchfieber
    signs: Um die Kalbung schwankt die Kuh, hat kalte Ohren und liegt mit zur Flanke gedrehtem Kopf.
    vet: Eine taumelnde oder festliegende Kuh braucht sofort Kalzium vom Tierarzt; in Brustlage stützen und nichts einflößen.
  pt:
    name: Febre do leite
    signs: Perto do parto a vaca cambaleia, tem orelhas frias e deita com a cabeça voltada para o flanco.
    vet: Vaca trôpega ou caída precisa já de cálcio dado pelo veterinário; apoie-a sobre o peito e não dê nada pela boca.
  it:
    name: Collasso puerperale
    signs: Intorno al parto la vacca barcolla, ha orecchie fredde e giace con la testa sul fianco.
    vet: Se vacilla o è a terra serve subito calcio somministrato dal veterinario; sostienila sullo sterno e non farle ingoiare nulla.
  tr:
    name: Süt humması
    signs: Doğum sıralarında inek sendeler, kulakları soğur ve başını böğrüne çevirip yatar.
    vet: Sallanan veya kalkamayan ineğe veteriner derhal kalsiyum vermelidir; göğsü üstüne yatırın, ağızdan bir şey içirmeyin.
  ar:
    name: حمى الحليب
    signs: قرب الولادة تترنح البقرة وتبرد أذناها وترقد ورأسها ملتفّ إلى خاصرتها.
    vet: المترنحة أو الراقدة تحتاج كالسيوم من البيطري حالًا، فأسندها على صدرها ولا تجرّعها شيئًا.
