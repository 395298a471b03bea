text:
  en:
    name: Goat plague (PPR)
    signs: High fever is followed by crusted eyes and nose, mouth sores, coughing and severe diarrhoea.
    vet: Fever with mouth sores in several sheep or goats is notifiable at once; isolate them and stay away from markets.
  es:
    name: Peste de los pequeños rumiantes
    signs: A la fiebre alta siguen costras en ojos y nariz, llagas en la boca, tos y fuerte diarrea.
    vet: La fiebre con llagas en varias ovejas o cabras debe declararse enseguida; aíslalas y no acudas a ferias.
  fr:
    name: Peste des petits ruminants
    signs: Une forte fièvre précède yeux et naseaux croûteux, plaies de la bouche, toux et diarrhée sévère.
    vet: Fièvre et plaies buccales chez plusieurs bêtes sont à déclarer aussitôt ; isolez-les et évitez les marchés.
  de:
    name: Pest der kleinen Wiederkäuer
    signs: Auf hohes Fieber folgen verkrustete Augen und Nasen, wundes Maul, Husten und schwerer Durchfall.
    vet: Fieber mit Maulwunden bei mehreren Schafen oder Ziegen ist sofort anzuzeigen; die Tiere absondern und Märkte meiden.
  pt:
    name: Peste dos pequenos ruminantes
    signs: À febre alta seguem-se crostas nos olhos e no nariz, feridas na boca, tosse e diarreia forte.
    vet: Febre com feridas na boca em várias ovelhas ou cabras deve ser notificada já; isole-as e não vá a feiras.
  it:
    name: Peste dei piccoli ruminanti
    signs: Alla febbre alta seguono croste su occhi e naso, piaghe in bocca, tosse e forte diarrea.
    vet: Febbre e piaghe in più pecore o capre vanno denunciate subito; isolale ed evita le fiere.
  tr:
    name: Koyun keçi vebası
    signs: Yüksek ateşi göz ve burunda kabuklanma, ağız yaraları, öksürük ve şiddetli ishal izler.
    vet: Birkaç hayvanda ateş ve ağız yarası varsa hemen ihbar zorunludur; hastaları ayırın, pazara gitmeyin.
  ar:
    name: طاعون المجترات الصغيرة
    signs: حمى شديدة تتبعها قشور حول العينين والأنف وقروح في الفم وسعال وإسهال حاد.
    vet: الحمى مع قروح الفم في عدة رؤوس توجب التبليغ حالًا، فاعزلها وتجنّب الأسواق.
