kind: pest
text:
  en:
    name: Flea beetles
    signs: Young leaves are peppered with small round holes by shiny little beetles that jump when disturbed.
    remedy: Cover with fine mesh from the day of sowing and keep the bed moist so that seedlings outgrow the damage.
  es:
    name: Pulguillas
    signs: Las hojas jóvenes quedan acribilladas de agujeritos por pequeños escarabajos brillantes que saltan al tocarlos.
    remedy: Cubre con malla fina desde la siembra y mantén la tierra húmeda para que las plántulas superen el daño.
  fr:
    name: Altises
    signs: Les jeunes feuilles sont criblées de petits trous ronds par de minuscules coléoptères luisants qui sautent.
    remedy: Posez un filet fin dès le semis et gardez la planche humide pour que les plantules prennent le dessus.
  de:
    name: Erdflöhe
    signs: Junge Blätter werden von kleinen glänzenden Käfern, die bei Störung wegspringen, siebartig durchlöchert.
    remedy: Ab der Aussaat mit feinem Netz abdecken und das Beet feucht halten, damit die Sämlinge dem Fraß davonwachsen.
  pt:
    name: Besouros-pulga
    signs: As folhas novas ficam crivadas de furinhos feitos por besourinhos brilhantes que saltam ao toque.
    remedy: Cubra com tela fina desde a semeadura e mantenha o canteiro úmido para as mudas superarem o dano.
  it:
    name: Altiche
    signs: Le foglie giovani sono crivellate di forellini da piccoli coleotteri lucidi che saltano se disturbati.
    remedy: Coprire con rete fine fin dalla semina e tenere umida l'aiuola, così le piantine superano il danno.
  tr:
    name: Toprak pireleri
    signs: Dokununca sıçrayan küçük, parlak böcekler genç yaprakları kalbur gibi deler.
    remedy: Ekim gününden başlayarak ince tülle örtün ve fideler zararı çabuk atlatsın diye toprağı nemli tutun.
  ar:
    name: الخنافس البرغوثية
    signs: ثقوب صغيرة مستديرة تملأ الأوراق الفتية، تحدثها خنافس لامعة تقفز عند إزعاجها.
    remedy: غط الزرع بشبك دقيق من يوم البذر، وأبق الحوض رطبًا لتتجاوز البادرات الضرر بنموها.
